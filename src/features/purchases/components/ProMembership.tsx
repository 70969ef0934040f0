import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { getGraceEndsAt } from '../../../core/billing/proStatus';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useTimestampFormatter } from '../../../hooks/useTimestampFormatter';
import { useToast } from '../../../hooks/useToast';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';

interface ProMembershipProps {
  status: 'active' | 'grace';
}

/** The Paywall of a Pro user. */
export function ProMembership({ status }: ProMembershipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchases } = useServices();
  const { showError } = useToast();
  const formatTimestamp = useTimestampFormatter();
  const entitlement = useObservable(purchases.entitlement);
  const management = useMutation({ mutationFn: purchases.manageSubscription, onError: showError });
  const endsAt = status === 'grace' ? getGraceEndsAt(entitlement) : entitlement.expiresAt;

  const footer = (
    <>
      <Button label={t('ui.done')} onPress={navigation.goBack} />
      <Button
        label={t('purchases.pro.manage')}
        variant="text"
        isBusy={management.isPending}
        onPress={management.mutate}
      />
      <PaywallLinks />
    </>
  );

  return (
    <PaywallLayout
      ringProgress={1}
      title={t('purchases.pro.title')}
      message={t('purchases.pro.message')}
      footer={footer}
    >
      {endsAt !== null && (
        <Banner
          icon={status === 'grace' ? 'cloud-off-outline' : 'calendar-check-outline'}
          tone={status === 'grace' ? 'locked' : 'neutral'}
          text={t(`purchases.pro.${status}`, { date: formatTimestamp(endsAt, 'dayMonthYear') })}
        />
      )}
    </PaywallLayout>
  );
}
