import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../button';
import { Columns } from '../columns';
import { Stack } from '../layout';
import { Text } from '../text';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import { Backdrop } from './backdrop';
import { useOverlaySetters, type OpenQuestion } from './overlay-context';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: OpenQuestion): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setQuestion } = useOverlaySetters();
  function close(confirmed: boolean): void {
    setQuestion(null);
    answer(confirmed);
  }
  return (
    <Backdrop label={title} onClose={() => close(false)}>
      <View style={styles.place}>
        <ScrollView style={styles.dialog} keyboardShouldPersistTaps="handled">
          <Stack gap="xl" padding="xl">
            <Stack gap="sm">
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {message ? <Text color="muted">{message}</Text> : null}
            </Stack>
            <Columns minWidth={130}>
              <Button
                variant="outline"
                label={cancelLabel ?? t('cancel')}
                onPress={() => close(false)}
              />
              <Button
                variant={danger ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => close(true)}
              />
            </Columns>
          </Stack>
        </ScrollView>
      </View>
    </Backdrop>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
