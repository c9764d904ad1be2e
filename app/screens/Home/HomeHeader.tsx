import type { ReactNode } from 'react';

import { CourseSwitcher } from '@/components/courses/CourseSwitcher';
import { AchievementBanner } from '@/components/progress/AchievementBanner';
import { Column, Row, Text } from '@/design-system';
import { useActiveEnrollment, useUser } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { getGreeting } from './greetings';

const MAX_HERO_NAME_LENGTH = 9;

export function HomeHeader(): ReactNode {
  const { displayName } = useUser();
  const greeting = getGreeting(useActiveEnrollment().targetLang, useCurrentTime().getHours());
  const title = displayName ?? greeting;
  return (
    <>
      <Row gap="sm">
        <Column accessible role="heading" flex={1}>
          {displayName !== null && (
            <Text weight="medium" color="secondary">
              {greeting},
            </Text>
          )}
          <Text
            variant={title.length > MAX_HERO_NAME_LENGTH ? 'title' : 'hero'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
          >
            {title}
          </Text>
        </Column>
        <CourseSwitcher />
      </Row>
      <AchievementBanner />
    </>
  );
}
