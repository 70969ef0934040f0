import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Entry } from '../../../models/Entry';

interface OtherVersionListProps {
  entry: Entry;
}

export function OtherVersionList({ entry }: OtherVersionListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatEntryTime } = useFormatters();
  if (entry.otherVersions.length === 0) return null;

  return (
    <SettingsSection>
      {entry.otherVersions.map((version) => {
        const savedTime = formatEntryTime(entry, version.updatedAt);
        return (
          <SettingsRow
            key={`${version.deviceId}:${version.updatedAt}`}
            icon="file-multiple-outline"
            label={t('journal.entry.otherVersion')}
            value={savedTime}
            onPress={() => navigation.navigate('OtherVersion', { version, savedTime })}
          />
        );
      })}
    </SettingsSection>
  );
}
