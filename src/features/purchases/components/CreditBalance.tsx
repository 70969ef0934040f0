import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Ring } from '../../../components/Ring';
import { spacing } from '../../../theme';
import { formatBalance } from '../services/formatCredits';

const RING_SIZE = 144;

interface CreditBalanceProps {
  /** Undefined while it loads. */
  balance: number | undefined;
}

export function CreditBalance({ balance }: CreditBalanceProps): ReactElement {
  const { t } = useTranslation();
  const hasCredit = balance !== undefined && balance > 0;
  return (
    <View style={styles.container}>
      <Ring progress={1} tone={hasCredit ? 'open' : 'closed'} size={RING_SIZE}>
        {balance !== undefined && (
          <AppText
            variant="digits"
            aria-label={t('purchases.credits.balance', { balance: formatBalance(balance) })}
            style={styles.digits}
          >
            {formatBalance(balance)}
          </AppText>
        )}
        <Icon name="key-outline" size={18} color={hasCredit ? 'primary' : 'secondary'} />
      </Ring>
      <AppText color="onSurfaceVariant" align="center" style={styles.explanation}>
        {t('purchases.credits.explanation')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  digits: { fontSize: 52, lineHeight: 56 },
  explanation: { maxWidth: 305 },
});
