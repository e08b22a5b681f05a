export interface LocationProvider {}
