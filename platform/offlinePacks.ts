import type { BoundingBox } from '../types/geo';

export interface OfflinePackRequest {
  id: string;
  name: string;
  styleUrl: string;
  bounds: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

export interface OfflinePack {
  id: string;
  name: string;
  bounds: BoundingBox;
  bytes: number;
  isComplete: boolean;
}

export interface OfflinePacks {
  /** False in a build that has no Mapbox token, where the methods must not be called. */
  isAvailable: boolean;
  /** Resolves when the pack is complete or signal is aborted. progress is 0..1. */
  downloadPack(
    request: OfflinePackRequest,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
  listPacks(): Promise<OfflinePack[]>;
  /** Also ends the download of the pack. */
  deletePack(id: string): Promise<void>;
}
