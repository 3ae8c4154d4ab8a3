import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import ledger from '../../assets/adaptive-icon.png';
import { Row } from './layout';
import { Text } from './text';
import type { Ink } from './theme/colors';
import { themedStyles } from './theme/themed-styles';

export function Wordmark({ color }: { color?: Ink }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <View aria-hidden style={styles.tile}>
        <Image source={ledger} style={styles.ledger} />
      </View>
      <Text variant="title" color={color}>
        {t('appName')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.cover,
  },
  // The picture has the wide margins that Android's launcher crops.
  ledger: { width: 56, height: 56 },
}));
