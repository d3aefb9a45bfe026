/** The provider's page in a frame, which may open a wallet but cannot take the app's place. */
export default function CheckoutPage({ url, label }) {
  return (
    <iframe
      title={label}
      src={url}
      sandbox="allow-forms allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox allow-top-navigation-to-custom-protocols"
      style={{ flex: 1, border: 0 }}
    />
  );
}
