import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { useNavigation } from '@react-navigation/native';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { StackHeader } from './ScreenHeader';

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader hasBackButton={navigation.canGoBack()} />}>
      <ErrorState
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still here."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Contains a render error to one screen, so that navigation and Support keep working. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
