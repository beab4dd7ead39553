export { CountryScreen as default } from '@/components/settings/country-screen';
