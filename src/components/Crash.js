import { withErrorBoundary } from 'react-error-boundary';
import { EmptyState } from './EmptyState.js';
import { Page } from './Layout.js';
import { Frame, Heading } from './Screen.js';
import { Text } from './Text.js';

export function CrashScreen({ error, resetErrorBoundary, children }) {
  return (
    <Frame header={<Heading title="Something went wrong" />}>
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          message="This screen could not be shown. Nothing in your books was changed."
          action="Try again"
          onPress={resetErrorBoundary}
        >
          {children}
          <Text variant="caption" align="center">
            {error.message}
          </Text>
        </EmptyState>
      </Page>
    </Frame>
  );
}

export const crashGuard = (FallbackComponent) =>
  withErrorBoundary(({ children }) => children, { FallbackComponent });

export const CrashGuard = crashGuard(CrashScreen);
