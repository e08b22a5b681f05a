export interface IncomingFiles {}
