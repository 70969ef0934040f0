import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { spacing } from '../../../theme';
import type { CheckoutNotice } from '../hooks/useCheckout';

const NOTICE_STYLES = {
  pending: { icon: 'clock-outline', tone: 'locked' },
  nothingToRestore: { icon: 'information-outline', tone: 'neutral' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

interface CheckoutBannerProps {
  notice: CheckoutNotice;
}

export function CheckoutBanner({ notice }: CheckoutBannerProps): ReactElement {
  const { t } = useTranslation();
  const text = notice.kind === 'error' ? t(`errors.${notice.code}`) : t(`purchases.${notice.kind}`);
  return <Banner text={text} isAnnounced {...NOTICE_STYLES[notice.kind]} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
});
