/** Types for the part of `subset-font` that we call; the package ships none. */
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: { targetFormat: 'sfnt'; noHinting: boolean; noLayoutClosure: boolean },
  ): Promise<Buffer>;
}
