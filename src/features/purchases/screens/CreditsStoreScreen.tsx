import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { CREDIT_PACKS } from '../../../models/Product';
import { spacing } from '../../../theme';
import { SyncOffNote } from '../../sync/components/SyncOffNote';
import { CheckoutBanner } from '../components/CheckoutBanner';
import { CreditBalance } from '../components/CreditBalance';
import { LedgerHistory } from '../components/LedgerHistory';
import { OfferList } from '../components/OfferList';
import { useCreditsStore } from '../hooks/useCreditsStore';
import { formatBuyLabel, formatPackOffer } from '../services/formatCredits';

type CreditsStoreScreenProps = StaticScreenProps<{ isForUnlock: boolean } | undefined>;

export function CreditsStoreScreen({ route }: CreditsStoreScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isForUnlock = route.params?.isForUnlock ?? false;
  const { balanceQuery, packsQuery, checkout, selectedPack, selectPack, buyPack } =
    useCreditsStore(isForUnlock);
  const balance = balanceQuery.data ?? 0;
  const header = <Header title={t('purchases.credits.title')} onBack={navigation.goBack} />;

  if (balanceQuery.isError) {
    return (
      <Screen header={header}>
        <ErrorState error={balanceQuery.error} onRetry={balanceQuery.refetch} />
      </Screen>
    );
  }

  const footer = (
    <>
      {checkout.notice && <CheckoutBanner notice={checkout.notice} />}
      <Button
        label={formatBuyLabel(selectedPack, t)}
        isBusy={checkout.isBuying}
        disabled={!selectedPack || balanceQuery.isPending}
        onPress={() => selectedPack && buyPack(selectedPack)}
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={!packsQuery.isLoadingError && footer}
      contentStyle={styles.content}
    >
      <CreditBalance balance={balanceQuery.data} />
      {balance < 0 && (
        <Banner
          icon="scale-balance"
          tone="locked"
          text={t('purchases.credits.negative', { count: -balance })}
        />
      )}
      {balance === 0 && isForUnlock && (
        <Banner icon="lock-outline" tone="locked" text={t('purchases.credits.needed')} />
      )}
      <SyncOffNote />
      <OfferList
        label={t('purchases.credits.packs')}
        query={packsQuery}
        skeletonCount={CREDIT_PACKS.length}
        formatOffer={(pack) => formatPackOffer(pack, balance, t)}
        selectedId={selectedPack?.id}
        disabled={checkout.isBuying}
        onSelect={selectPack}
      />
      <LedgerHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
