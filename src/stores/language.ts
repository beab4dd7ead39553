import { DEFAULT_LANGUAGE, type Language, matchLanguage } from '@nearhand/domain/languages';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createI18n, loadTranslation } from '@/lib/i18n/create-i18n';
import { createFormatters, type Formatters } from '@/lib/i18n/formatters';
import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';

import type { PreferencesStore } from './preferences';

interface LanguageState {
  /** The language on screen. It stays unchanged while the selected one fails to load. */
  language: Language;
  formatters: Formatters;
}

export interface LanguageStore {
  state: StoreApi<LanguageState>;
  i18n: I18n;
  /** Await this before wording a notification: a headless start has not loaded the language yet. */
  waitForTranslation(): Promise<void>;
}

export function createLanguageStore(
  { lifecycle, locale, logger, network, notifier }: Services,
  preferences: PreferencesStore,
): LanguageStore {
  const i18n = createI18n();

  function buildState(language: Language): LanguageState {
    // The device's tag adds the region, which decides between 8/1 and 1/8 for a date.
    const languageTag = locale.getLanguageTags().find((tag) => tag.startsWith(`${language}-`));
    return { language, formatters: createFormatters(i18n.t, languageTag ?? language) };
  }

  function getSelectedLanguage(): Language {
    const { language } = preferences.state.getState();
    return language === 'system' ? matchLanguage(locale.getLanguageTags()) : language;
  }

  const state = createStore<LanguageState>(() => buildState(DEFAULT_LANGUAGE));

  async function applySelectedLanguage(): Promise<void> {
    const language = getSelectedLanguage();
    await loadTranslation(i18n, language);
    if (language !== getSelectedLanguage()) return;
    if (language !== state.getState().language) {
      await i18n.changeLanguage(language);
      state.setState(buildState(language));
    }
    void runSafely(logger, 'channel_setup_failed', () =>
      notifier.configureChannels(i18n.t('common.notificationChannels', { returnObjects: true })),
    );
  }

  let pendingLoad: Promise<void>;
  function startLoad(): void {
    pendingLoad = runSafely(logger, 'translation_load_failed', applySelectedLanguage);
  }

  startLoad();
  preferences.state.subscribe(({ language }, previous) => {
    if (language !== previous.language) startLoad();
  });
  // Android changes the system language without restarting the app.
  lifecycle.onChange((isForeground) => {
    if (isForeground) startLoad();
  });
  network.onReconnect(startLoad);

  return { state, i18n, waitForTranslation: () => pendingLoad };
}
