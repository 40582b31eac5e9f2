import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { images } from '../assets/images';
import { EmptyState, Screen } from '../components';

function CrashScreen({ onReset }) {
  const { t } = useTranslation('shell');
  const queryClient = useQueryClient();

  function reloadApp() {
    // Cached data may have caused the error, and would then cause it again at every launch.
    queryClient.clear();
    onReset();
  }

  return (
    <Screen>
      <EmptyState
        image={images.bunker}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.reload'), onPress: reloadApp }}
      />
    </Screen>
  );
}

/** Passes a rendering error to `onError` and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
