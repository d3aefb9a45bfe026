import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../styles/colors';
import { isWebLink, placeOfLink, plainLink } from '../../utils/checkoutLinks';

/** The provider's page. It keeps to the checkout's own sites and hands other links, such as a wallet's, to the system. */
export default function CheckoutPage({ url, origins, label, onLinkRefused, onLoadFailed }) {
  const sites = [url, ...origins];
  const openOutside = (link) => Linking.openURL(plainLink(link)).catch(onLinkRefused);

  // Android leaves `isTopFrame` out, and asks about no web link of an inner frame.
  function follow({ url: link, isTopFrame = true }) {
    const place = placeOfLink(link, sites);
    // A frame inside the page, such as a bank's 3-D Secure, is the provider's own business, but only we
    // can open a wallet for it.
    if (!isTopFrame && (place !== 'outside' || isWebLink(link))) return true;
    if (place === 'outside') openOutside(link);
    return place === 'inside';
  }

  return (
    <WebView
      aria-label={label}
      source={{ uri: url }}
      // Every link comes to `follow`; the default would pass some to the system unseen.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={follow}
      onOpenWindow={({ nativeEvent: { targetUrl } }) =>
        placeOfLink(targetUrl, sites) !== 'nowhere' && openOutside(targetUrl)
      }
      onError={onLoadFailed}
      // The system may end the page while a wallet app is in front, which would leave it blank for good.
      onRenderProcessGone={onLoadFailed}
      onContentProcessDidTerminate={onLoadFailed}
      allowFileAccess={false}
      style={{ backgroundColor: colors.page }}
    />
  );
}
