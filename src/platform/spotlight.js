import { requireNativeModule } from 'expo';

/** Creates the iOS system search service on the local module in modules/system-search. */
export function createSpotlightSearch() {
  const nativeModule = requireNativeModule('SystemSearch');

  return {
    replaceIndex: (entries) => nativeModule.replaceIndex(entries),

    getInitialUrl: () => nativeModule.takeSelectedUrl(),

    subscribeToUrls(listener) {
      async function deliverSelectedUrl() {
        const url = await nativeModule.takeSelectedUrl();
        if (url) listener(url);
      }
      const subscription = nativeModule.addListener('onEntrySelected', deliverSelectedUrl);
      return () => subscription.remove();
    },
  };
}
