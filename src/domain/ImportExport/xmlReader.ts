import {decodeXML} from 'entities';
import {Parser} from 'saxen';

import {ImportError} from './importErrors';

/** Names have no namespace prefix. */
export interface ElementHandler {
  openElement(name: string, getAttributes: () => Record<string, string | undefined>): void;
  /** `text` is complete for an element without children, and for a description. */
  closeElement(name: string, parentName: string | undefined, text: string): void;
}

/** A KML description may hold unescaped HTML, whose elements only separate its text. */
const MIXED_CONTENT_ELEMENT = 'description';

/** Streams a document to the handler for its root element. A DOM would take 30 times its size. */
export function createXmlReader(createHandler: (rootName: string) => ElementHandler) {
  const parser = new Parser();
  const openNames: string[] = [];
  let handler: ElementHandler | undefined;
  let mixedContentDepth = Infinity;
  let text = '';
  let heldXml = '';

  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (openNames.push(name) > mixedContentDepth) {
      text += `<${name}>`;
      return;
    }
    mixedContentDepth = name === MIXED_CONTENT_ELEMENT ? openNames.length : Infinity;
    text = '';
    handler ??= createHandler(name);
    handler.openElement(name, getAttributes);
  });
  parser.on('closeTag', () => {
    const name = openNames.pop() ?? '';
    if (openNames.length < mixedContentDepth) {
      handler?.closeElement(name, openNames[openNames.length - 1], text);
      mixedContentDepth = Infinity;
      text = '';
    }
  });
  parser.on('text', value => (text += value.includes('&') ? decodeXML(value) : value));
  parser.on('cdata', value => (text += value));
  parser.on('error', cause => {
    const path = openNames.slice(0, 8).join('/');
    throw new ImportError('malformed_xml', `The XML is malformed in /${path}: ${cause.message}`, {
      cause,
    });
  });

  return {
    writeText(xml: string): void {
      heldXml += xml;
      // The parser rescans an unfinished text at every write, which is quadratic for a long line.
      if (xml.includes('>')) {
        parser.write(heldXml);
        heldXml = '';
      }
    },
    endDocument(): void {
      parser.write(heldXml).end();
      if (!handler) {
        throw new ImportError('malformed_xml', 'The XML has no root element');
      }
    },
  };
}
