import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

export const TABS = [
  { name: 'index', labelKey: 'common.tabs.home', icon: House },
  { name: 'groups', labelKey: 'common.tabs.groups', icon: Users },
  { name: 'history', labelKey: 'common.tabs.history', icon: Clock },
  { name: 'settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const;

/** VoiceOver ignores `tablist`, and says "tab, 1 of 4" only inside a `tabbar`. */
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  tab: { name, labelKey, icon },
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'content' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(labelKey)}
      onPress={() => navigation.navigate(name)}
      className="shrink grow items-center rounded-xl pb-1 pt-1.5 web:-outline-offset-2"
    >
      <View className={`rounded-full px-4 py-1 ${isSelected ? 'bg-subtle' : 'bg-card'}`}>
        <Icon as={icon} color={color} size={22} />
      </View>
      {/* As in the platforms' own tab bars, the labels keep their size. */}
      <Text allowFontScaling={false} weight="semibold" color={color} align="center" size={12}>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      className="border-t border-outline bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View {...TAB_LIST_PROPS} className="w-full max-w-column flex-row self-center">
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
