import { useEffect, useRef } from 'react';

/** The provider's page in a frame, which may open a wallet but cannot take the app's place. */
export default function CheckoutPage({ url, label }) {
  const opened = useRef(null);

  // Each step inside the frame joins the tab's history. Left there, they would swallow the app's next Back.
  useEffect(
    () => () => {
      const steps = opened.current?.href === location.href ? history.length - opened.current.length : 0;
      if (steps > 0) history.go(-steps);
    },
    [],
  );

  return (
    <iframe
      title={label}
      src={url}
      onLoad={() => (opened.current ??= { href: location.href, length: history.length })}
      sandbox="allow-forms allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox allow-top-navigation-to-custom-protocols"
      style={{ flex: 1, border: 0 }}
    />
  );
}
