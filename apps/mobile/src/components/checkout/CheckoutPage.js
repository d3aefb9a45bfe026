import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../styles/colors';
import { placeOfLink, plainLink } from '../../utils/checkoutLinks';

/** The provider's page. It keeps to the checkout's own sites and hands other links, such as a wallet's, to the system. */
export default function CheckoutPage({ url, origins, label, onLinkRefused, onLoadFailed }) {
  const sites = [url, ...origins];
  const openOutside = (link) => Linking.openURL(plainLink(link)).catch(onLinkRefused);

  function follow(link) {
    const place = placeOfLink(link, sites);
    if (place === 'outside') openOutside(link);
    return place === 'inside';
  }

  return (
    <WebView
      aria-label={label}
      source={{ uri: url }}
      // Every link comes to `follow`; the default would pass some to the system unseen.
      originWhitelist={['*']}
      // A frame inside the page, such as a bank's 3-D Secure, is the provider's own business.
      onShouldStartLoadWithRequest={(request) => request.isTopFrame === false || follow(request.url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) =>
        placeOfLink(targetUrl, sites) !== 'nowhere' && openOutside(targetUrl)
      }
      onError={onLoadFailed}
      allowFileAccess={false}
      style={{ backgroundColor: colors.page }}
    />
  );
}
