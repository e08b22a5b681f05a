import { t } from '../../../locales/i18n';
import type { ShapeGeometry } from '../../../types/overlay';
import { UserFacingError } from '../../errors';
import { yieldToEventLoop } from '../../import/eventLoop';
import type { FailedRecord } from '../../import/gpx/readGpx';
import type { TextChunk } from '../../import/textChunks';
import { BrokenXmlError } from '../../import/xml/cutElements';
import { ElementSplitter, type SplitElement } from '../../import/xml/elementSplitter';
import { decodeText } from '../../import/xml/markup';
import { parseElement } from '../../import/xml/parseElement';
import { InvalidShapeError } from '../positions';
import type { KmlStyleSheet } from './kmlStyles';
import { parsePlacemark } from './placemark';

const NAME_PATTERN = /<(?:[\w.-]+:)?name\s*>([^<]{1,200})</;

export interface KmlHandlers {
  styleSheet: KmlStyleSheet;
  onShape(geometry: ShapeGeometry, styleIndex: number): Promise<void>;
  onFailure(failure: FailedRecord): void;
}

/** Passes on every complete placemark, and only then throws for a truncated file. */
export async function readKml(chunks: AsyncIterable<TextChunk>, handlers: KmlHandlers): Promise<void> {
  const { styleSheet, onShape, onFailure } = handlers;
  let placemarkCount = 0;
  const splitter = new ElementSplitter({
    rootName: 'kml',
    elementNames: ['Placemark', 'Style', 'StyleMap', 'CascadingStyle'],
    wrongFormatMessage: t('overlays.errors.notKml'),
  });

  async function readElement({ localName, xml, defect }: SplitElement): Promise<void> {
    const isPlacemark = localName === 'Placemark';
    if (isPlacemark) placemarkCount += 1;
    try {
      if (defect) throw new BrokenXmlError(`${localName} has the defect ${defect}`);
      if (!isPlacemark) return styleSheet.define(parseElement(xml));
      const { element, geometries } = await parsePlacemark(xml);
      for (const geometry of geometries)
        await onShape(geometry, styleSheet.getStyleIndex(element, geometry.type));
    } catch (error) {
      if (!(error instanceof InvalidShapeError || error instanceof BrokenXmlError)) throw error;
      // The shapes that use a broken style get the default one.
      if (!isPlacemark) return;
      onFailure({
        label:
          decodeText(NAME_PATTERN.exec(xml)?.[1] ?? '') ||
          t('overlays.failures.placemark', { position: placemarkCount }),
        reason: error instanceof BrokenXmlError ? t('import.failures.brokenXml') : error.message,
      });
    }
  }

  async function readElements(elements: Iterable<SplitElement>): Promise<void> {
    for (const element of elements) {
      await readElement(element);
      await yieldToEventLoop();
    }
  }

  for await (const chunk of chunks) await readElements(splitter.push(chunk.text));
  await readElements(splitter.end());
  if (!splitter.isComplete) throw new UserFacingError(t('overlays.errors.endsEarly'));
}
