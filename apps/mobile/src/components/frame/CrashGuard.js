import { Component } from 'react';
import { View } from 'react-native';
import { reportCrash } from '../../services/device/crashReports';
import { i18n } from '../../services/wording/language';
import { dropStaleReads } from '../../services/server/queryCache';
import EmptyState from '../states/EmptyState';

/** Turns a fault while drawing a screen into a way back, where there would be a blank page. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  reopen = () => {
    dropStaleReads();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={{ flex: 1, justifyContent: 'center' }}>
        <EmptyState
          icon="construct-outline"
          tone="bad"
          title={i18n.t('common.crashed')}
          message={i18n.t('common.crashedHelp')}
          action={{ label: i18n.t('common.reopen'), onPress: this.reopen }}
        />
      </View>
    );
  }
}
