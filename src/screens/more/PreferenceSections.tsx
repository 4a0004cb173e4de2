import { useTranslation } from 'react-i18next';

import { SelectRow } from '~/components/settings/SelectRow';
import { SettingsSection } from '~/components/settings/SettingsSection';
import { updateSettings, useSettingsStore } from '~/stores/settingsStore';

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_NAMES = { de: 'Deutsch', en: 'English' };

export function PreferenceSections() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <>
      <SettingsSection title={t('more.sections.names')}>
        <SelectRow
          icon="leaf-outline"
          label={t('more.nameLanguage')}
          optionLabels={t('more.nameLanguages', { returnObjects: true })}
          value={settings.nameLanguage}
          onChange={(nameLanguage) => updateSettings({ nameLanguage })}
        />
        <SelectRow
          icon="map-outline"
          label={t('more.region')}
          optionLabels={t('more.regions', { returnObjects: true })}
          value={settings.region}
          onChange={(region) => updateSettings({ region })}
        />
        <SelectRow
          icon="swap-vertical-outline"
          label={t('more.defaultSort')}
          optionLabels={t('more.sorts', { returnObjects: true })}
          value={settings.defaultSort}
          onChange={(defaultSort) => updateSettings({ defaultSort })}
        />
      </SettingsSection>
      <SettingsSection title={t('more.sections.display')}>
        <SelectRow
          icon="language-outline"
          label={t('more.interfaceLanguage')}
          optionLabels={{ system: t('more.themes.system'), ...LANGUAGE_NAMES }}
          value={settings.interfaceLanguage}
          onChange={(interfaceLanguage) => updateSettings({ interfaceLanguage })}
        />
        <SelectRow
          icon="contrast-outline"
          label={t('more.theme')}
          optionLabels={t('more.themes', { returnObjects: true })}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </SettingsSection>
    </>
  );
}
