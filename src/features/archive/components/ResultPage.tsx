import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

interface ResultPageProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of an outcome, whose own heading takes the place of the large title. */
export function ResultPage({ title, footer, children }: ResultPageProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} onBack={() => navigation.goBack()} />} footer={footer}>
      {children}
    </Screen>
  );
}
