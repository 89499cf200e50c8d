import { decode } from "@googlemaps/polyline-codec";
import { fetchCatalog, parseRecordingsOption, reportFatalError } from "./fetchCatalog";

async function printReport(): Promise<void> {
  const catalog = await fetchCatalog(parseRecordingsOption());
  const parks = catalog.map(({ park, trails }) => ({
    id: park.id,
    parkCode: park.parkCode,
    fullName: park.fullName,
    trails: trails.map(({ id, name, lengthMiles, encodedRoute }) => ({
      id,
      name,
      lengthMiles,
      geometry: decode(encodedRoute),
    })),
  }));
  console.log(JSON.stringify({ parks }));
}

printReport().catch(reportFatalError);
