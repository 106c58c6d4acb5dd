/** Routes whose screen module is evaluated when it first opens, through Metro's inline requires. */
interface LazyRoute<Component, Options> {
  screen: Component;
  options: Options | undefined;
}

export function createLazyRoute<Component, Options = undefined>(
  getScreen: () => Component,
  options?: Options,
): LazyRoute<Component, Options> {
  return {
    get screen() {
      return getScreen();
    },
    options,
  };
}
