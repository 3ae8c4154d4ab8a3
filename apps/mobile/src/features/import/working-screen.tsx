import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import type { HeaderProps } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';

interface WorkingScreenProps {
  header: HeaderProps;
  step: 'reading' | 'saving';
  done: number;
  onStop: () => void;
}

export function WorkingScreen({ header, step, done, onStop }: WorkingScreenProps): ReactNode {
  const { t } = useTranslation('import');
  return (
    <Screen {...header} back={onStop}>
      <Card gap="lg">
        <Text variant="heading">{t(`working.${step}`)}</Text>
        <ProgressBar label={t(`working.${step}`)} value={done} />
        <Button variant="outline" label={t('working.stop')} onPress={onStop} />
      </Card>
    </Screen>
  );
}
