import type { CheckoutPlatform } from '../types/checkout';

export const checkout: CheckoutPlatform = {
  // The same tab, because a window opened after waiting for the server is blocked as a pop-up.
  visitProvider: (url, returnUrl, dismissUrl = returnUrl) =>
    new Promise((resolve) => {
      addEventListener('pageshow', ({ persisted }) => persisted && resolve('dismissed'));
      // The browser's Back then counts as returning, and doesn't send the person off again.
      history.replaceState(history.state, '', dismissUrl);
      location.assign(url);
    }),
};
