import downloadIcon from '@iconify-icons/fluent/arrow-download-24-filled';
import layerIcon from '@iconify-icons/fluent/layer-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '@/design-system';

export function OfflineShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('common.offline.available')}>
      <ListRow
        leading={<IconTile icon={downloadIcon} fill="peach" />}
        title={t('common.offline.lessons')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Learn' }, { pop: true })}
      />
      <ListRow
        leading={<IconTile icon={layerIcon} fill="violet" />}
        title={t('common.offline.flashcards')}
        onPress={() => navigation.navigate('Flashcards')}
      />
    </ListGroup>
  );
}
