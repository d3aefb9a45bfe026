import { zipSync } from 'fflate';

/** Two routes in Bali: S1 at the usual fare, with a short turn and a way back, and the dearer S2. */
export const FEED = {
  'agency.txt': 'agency_name\nSample Lines\n',
  'routes.txt':
    'route_id,route_short_name,route_long_name,route_color\nr1,S1,"Market, then beach",0072b2\nr2,S2,,\n',
  'stops.txt':
    'stop_id,stop_name,stop_lat,stop_lon\na,Café,-8.1,115.1\nb,Market,-8.2,115.2\nc,Beach,-8.3,115.3\n',
  'trips.txt': 'route_id,trip_id,direction_id,shape_id\nr1,short,0,\nr1,long,0,s\nr1,back,1,\nr2,only,,\n',
  'stop_times.txt':
    'trip_id,stop_id,stop_sequence\nshort,a,1\nshort,b,2\nlong,c,10\nlong,a,1\nlong,b,9\nback,c,1\nback,a,2\nonly,b,1\nonly,c,2\n',
  'shapes.txt': 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,-8.3,115.3,2\ns,-8.1,115.1,1\n',
  'fare_attributes.txt': 'fare_id,price,currency_type\nusual,4400.00,IDR\nexpress,9000,IDR\n',
  'fare_rules.txt': 'fare_id,route_id\nexpress,r2\n',
};

export const edited = (file, from, to) => ({ ...FEED, [file]: FEED[file].replace(from, to) });

/** A file whose content is null is left out. */
export function zipOf(files) {
  const entries = Object.entries(files).filter(([, content]) => content !== null);
  return Buffer.from(zipSync(Object.fromEntries(entries.map(([name, text]) => [name, Buffer.from(text)]))));
}

export const feedFile = (files) => new Blob([zipOf(files)]);

/** The files for trips written as a route's id and then its stops' ids: `tripFiles('r1 a b c', 'r1 c a')`. */
export function tripFiles(...trips) {
  const words = trips.map((trip) => trip.split(' '));
  const calls = words.flatMap(([, ...stops], trip) => stops.map((stop, at) => `t${trip},${stop},${at}`));
  return {
    'trips.txt': ['route_id,trip_id', ...words.map(([route], trip) => `${route},t${trip}`)].join('\n'),
    'stop_times.txt': ['trip_id,stop_id,stop_sequence', ...calls].join('\n'),
  };
}
