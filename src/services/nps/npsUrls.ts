export const NPS_API_BASE_URL = "https://developer.nps.gov/api/v1";

/** Layer 0 of the NPS Public Trails map service. It takes no API key. */
export const NPS_MAP_SERVICE_URL =
  "https://mapservices.nps.gov/arcgis/rest/services/NationalDatasets/NPS_Public_Trails/MapServer/0";
