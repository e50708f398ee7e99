import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { ErrorState } from './ErrorState';

interface RecoveryScreenProps {
  onRetry(): void;
}

function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </View>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render error, shows a recovery screen that remounts `children`. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
