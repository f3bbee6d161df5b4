import { gazetteer } from './gazetteer';

const PORTLAND = { lat: 45.5152, lng: -122.6784 };
const BOSTON = { lat: 42.36, lng: -71.06 };
const LONDON = { lat: 51.507, lng: -0.128 };
const PARIS = { lat: 48.857, lng: 2.352 };
const KAMAKURA = { lat: 35.319, lng: 139.55 };
const BUDAPEST = { lat: 47.5, lng: 19.05 };

test.each([
  ['12 Oak Street, Beaverton', PORTLAND, 'Beaverton, OR'],
  ['  12 oak st,BEAVERTON  ', PORTLAND, 'Beaverton, OR'],
  ['12 Oak St Beaverton OR 97005', PORTLAND, 'Beaverton, OR'],
  ['12 Oak St Beaverton, Apt 4', PORTLAND, 'Beaverton, OR'],
  ['Apt 4, 12 Oak Street\nLake Oswego, Oregon 97034-1234, USA', PORTLAND, 'Lake Oswego, OR'],
  ['Beaverton 97005', PORTLAND, 'Beaverton, OR'],
  ['Beaverton', PORTLAND, 'Beaverton, OR'],
  ['3 Elm St, Portland', PORTLAND, 'Portland, OR'],
  ['3 Elm St, Portland', { lat: 44, lng: -70 }, 'Portland, ME'],
  ['3 Elm St, Portland, ME', PORTLAND, 'Portland, ME'],
  ['3 Elm St, Lebanon', { lat: 44.94, lng: -123.03 }, 'Lebanon, OR'],
  ['the big red barn near Beaverton', PORTLAND, 'Beaverton, OR'],
  ['3 Elm St, Paris, Texas', PARIS, 'Paris, TX'],
  ['3 Elm St, Spokane, Washington', BOSTON, 'Spokane, WA'],
  ['1600 Pennsylvania Ave NW, Washington, D.C. 20500', PORTLAND, 'Washington, D.C., DC'],
  ['350 5th Ave, New York, NY 10118', BOSTON, 'New York City, NY'],
  ['221 Broadway, New York', BOSTON, 'New York City, NY'],
  ['3 Elm St, Ontario, CA', PORTLAND, 'Ontario, CA'],
  ['3 Elm St, London, Ontario, Canada', LONDON, 'London, Canada'],
  ['3 Elm St, Toronto, ON, CA', PORTLAND, 'Toronto, Canada'],
  ['3 Elm St, Santa Fe', { lat: 35, lng: -106 }, 'Santa Fe, NM'],
  ['3 Elm St, Port Washington', { lat: 41.3, lng: -72.9 }, 'Port Washington, NY'],
  ['3 Elm St, Saint Louis, MO', PORTLAND, 'St. Louis, MO'],
  ['8 Hay St, Perth WA 6000', PORTLAND, 'Perth, Australia'],
  ['40 London Road, Brighton BN1 4JB', LONDON, 'Brighton, United Kingdom'],
  ['5 Portland, Salem', PORTLAND, 'Salem, OR'],
  ['5 Oak Road, Guildford, Surrey, UK', LONDON, 'Guildford, United Kingdom'],
  ['2 High Street, Street', LONDON, 'Street, United Kingdom'],
  ['Mill House, Newcastle', LONDON, 'Newcastle upon Tyne, United Kingdom'],
  ['10 rue de Paris, 42000 st etienne, France', PARIS, 'Saint-Étienne, France'],
  ['10 Rue de Rivoli Paris', PARIS, 'Paris, France'],
  ['Rua Augusta 10, 1100-053 Lisboa', PARIS, 'Lisbon, Portugal'],
  ['Via Roma 5 20121 Milano MI', PARIS, 'Milan, Italy'],
  ['Hohe Str. 1, 50667 Koeln, Deutschland', PARIS, 'Köln, Germany'],
  ['10115 Berlin, Invalidenstr. 5', PARIS, 'Berlin, Germany'],
  ['Zeil 10, Frankfurt', PARIS, 'Frankfurt am Main, Germany'],
  ['Av. Paulista, 1578, sao paulo - SP', { lat: -22.9, lng: -47.06 }, 'São Paulo, Brazil'],
  ['1 Orchard Road, Singapore 238823', PARIS, 'Singapore, Singapore'],
  ['3 Elm St, Pearl, MS', PORTLAND, 'Pearl, MS'],
  ['1200 NW Glisan, Pearl, Portland', PORTLAND, 'Portland, OR'],
  ['3 Elm St, Oregon City', PORTLAND, 'Oregon City, OR'],
  ['9-9-9 Komachi, Kamakura-shi, Kanagawa 248-0006', KAMAKURA, 'Kamakura, Japan'],
  ['9-9-9 Komachi, Kamakura City, Kanagawa', KAMAKURA, 'Kamakura, Japan'],
  ['〒248-0006 Kanagawa-ken Kamakura-shi Komachi 9-9-9', KAMAKURA, 'Kamakura, Japan'],
  ['248-0006 Kamakura-shi Komachi 9-9-9', KAMAKURA, 'Kamakura, Japan'],
  ['Gyeonggi-do Suwon-si Paldal-gu Hyowon-ro 241', { lat: 37.3, lng: 127 }, 'Suwon, South Korea'],
  ['12 Pangyo-ro, Seongnam', { lat: 37.3, lng: 127 }, 'Seongnam-si, South Korea'],
  ['1051 Budapest, Példa utca 9.', BUDAPEST, 'Budapest, Hungary'],
  ['1051 Budapest, Példa utca 9.', null, 'Budapest, Hungary'],
  ['H-1051 Budapest Példa u. 9. 2. em. 4', BUDAPEST, 'Budapest, Hungary'],
  ['Budapest V., Váci út 9', BUDAPEST, 'Budapest, Hungary'],
  ['2000 Szentendre, Fő tér 1', BUDAPEST, 'Szentendre, Hungary'],
  ['8 Alder Lane, Vancouver', { lat: 47.606, lng: -122.332 }, 'Vancouver, WA'],
  ['8 Alder Lane, Vancouver', { lat: 48.994, lng: -122.747 }, 'Vancouver, Canada'],
  ['6551 No. 3 Road, Richmond, BC', PORTLAND, 'Richmond, Canada'],
  ['Hauptstr. 5, Kehl', { lat: 48.573, lng: 7.752 }, 'Kehl, Germany'],
  ['1010 Wien, Graben 21/4', BUDAPEST, 'Vienna, Austria'],
])('%j is placed in its town', async (address, near, town) => {
  expect(await gazetteer.search(address, { near })).toMatchObject({ address: town, approximate: true });
});

test.each([
  '40 London Road',
  '14 High Street',
  '12 N Washington St',
  '12 North Lincoln',
  '5 Rue de Paris',
  'Via Roma 5',
  '12 Lincoln, Zzyzxville',
  '12 Oak Street, Apt 4, Zzyzxville',
  '12 Oak Street, Zzyzxville, Oregon',
  'behind the blue gate',
  'Somewhere over the rainbow',
  '1200 Sherwood, Apt 4',
  '1200 Sherwood Forest Dr #4',
  'Sherwood Road 12',
  '97005',
  '???',
])('%j names no town, so it is not found', async address => {
  expect(await gazetteer.search(address, { near: PORTLAND })).toBeNull();
});

test.each([
  '3500 SE Hawthorne Blvd, Richmond',
  '1200 NW Glisan, Pearl',
  '1200 NW Glisan, Pearl, OR 97209',
  '4 Sandy Blvd, Hollywood 97212',
  '3 Elm St, London',
])('%j names only a town far away, so it is not found', async address => {
  expect(await gazetteer.search(address, { near: PORTLAND })).toBeNull();
});

test.each([
  ['Cambridge', 'Europe/London', 'Cambridge, United Kingdom'],
  ['Portland', 'America/New_York', 'Portland, ME'],
  ['Portland', 'America/Los_Angeles', 'Portland, OR'],
  ['Paris', 'UTC', 'Paris, France'],
])('with no store to measure from, %s is chosen by size and by the zone %s', async (address, timeZone, town) => {
  expect(await gazetteer.search(address, { timeZone })).toMatchObject({ address: town });
});

test('a point keeps its coordinates and gets the nearest town, or none at sea', async () => {
  expect(await gazetteer.reverse(PORTLAND)).toMatchObject({ ...PORTLAND, address: 'Portland, OR', approximate: true });
  expect(await gazetteer.reverse({ lat: 0, lng: -30 })).toBeNull();
});
