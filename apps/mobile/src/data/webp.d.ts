/** Types the ES imports of pre-rendered artwork. */
declare module '*.webp' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
