import { Parser } from 'saxen';

import type { Steps } from '~/domain/steps';

import { decodeChunks } from './decodeChunks';

/** Element names are passed without their namespace prefix, and all text is decoded. */
export interface XmlListeners {
  onOpen?: (name: string, getAttribute: (name: string) => string | undefined) => void;
  /** `text` is what stands between the closing tag and the tag before it. */
  onClose?: (name: string, text: string) => void;
}

function dropPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Throws on malformed XML. Entities that the document declares are not expanded. */
export function* scanXml(bytes: Uint8Array, { onOpen, onClose }: XmlListeners): Steps<void> {
  const parser = new Parser();
  let text = '';
  parser.on('openTag', (name, getAttributes, decodeEntities) => {
    text = '';
    onOpen?.(dropPrefix(name), (attributeName) => {
      const attributes = getAttributes();
      const key = Object.keys(attributes).find((key) => dropPrefix(key) === attributeName);
      return key && decodeEntities(attributes[key]!);
    });
  });
  parser.on('text', (value, decodeEntities) => (text += decodeEntities(value)));
  parser.on('cdata', (value) => (text += value));
  parser.on('closeTag', (name) => {
    onClose?.(dropPrefix(name), text);
    text = '';
  });
  for (const xml of decodeChunks(bytes)) {
    parser.write(xml);
    yield;
  }
  parser.end();
}
