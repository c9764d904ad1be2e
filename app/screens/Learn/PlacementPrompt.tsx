import targetIcon from '@iconify-icons/fluent/target-arrow-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';

export function PlacementPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { placementDone } = useActiveEnrollment();
  if (placementDone) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={targetIcon} fill="lemon" />}
        title={t('placement.prompt.title')}
        subtitle={t('placement.prompt.message')}
        onPress={() => navigation.navigate('Placement')}
      />
    </ListGroup>
  );
}
