export interface MapAdapter {}
