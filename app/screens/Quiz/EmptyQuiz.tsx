import layerIcon from '@iconify-icons/fluent/layer-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/states/StateView';
import { Button } from '@/design-system';

export function EmptyQuiz(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      pose="thinking"
      badge={{ icon: layerIcon, fill: 'mint' }}
      title={t('practice.quiz.empty.title')}
      message={t('practice.quiz.empty.message')}
      actions={
        <Button
          label={t('practice.quiz.empty.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Learn' }, { pop: true })}
        />
      }
    />
  );
}
