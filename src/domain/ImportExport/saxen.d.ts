/** The documented part of the API that the importer uses. The package ships no types. */
declare module 'saxen' {
  interface StreamingParser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string | undefined>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    on(event: 'error', listener: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }

  export const Parser: new () => StreamingParser;
}
