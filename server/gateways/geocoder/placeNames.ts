import { foldText } from '@storefront/core/rules/text/search';

const SHORT_FORMS = new Map(Object.entries({ saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft' }));

/** Words and numbers, spelt so that "St. Étienne" equals "saint-etienne" and "Koeln" equals "Köln". */
export function wordsOf(text: string): string[] {
  const plain = foldText(text)
    .replace(/['’‘]|(?<=\b\p{L})\.(?=\p{L}\b)/gu, '')
    .replace(/([aou])e/g, '$1');
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map(word => SHORT_FORMS.get(word) ?? word);
}

export const keyOf = (name: string): string => wordsOf(name).join(' ');

const entries = (list: string): string[][] => list.split(/\s*[,\n]\s*/).map(entry => entry.split('='));

export const BUILDING_PARTS = new Set(wordsOf('apt apartment flat suite unit floor'));

/** Words that mark a street or a part of a building. */
export const STREET_WORDS = new Set([
  ...BUILDING_PARTS,
  ...wordsOf(`street st road rd avenue ave av lane ln drive dr boulevard blvd way court ct place pl square sq terrace close crescent highway hwy
    parkway broadway rue chemin allee quai route via viale corso piazza calle carrer avenida paseo plaza
    rua praca travessa estrada largo strasse str weg platz gasse straat laan ul ulica utca körút jalan`),
]);

/** Words after a town's name that say what kind of place it is: "Kamakura-shi", "Cebu City", "Lyon Cedex". */
export const TOWN_SUFFIXES = new Set(wordsOf('shi si ku gu gun machi chō mura city town village cedex'));

/** Words that join a street word to the street's name, or say which end of it is meant. */
export const LINK_WORDS = new Set(
  wordsOf('de del della di da do dos das du des la le los las of n s e w ne nw se sw north south east west')
);

/** The gazetteer has one name for each town, which for big cities is often the English one. */
export const OTHER_TOWN_NAMES = new Map(
  entries(`AT Vienna=Wien, BE Brussels=Bruxelles=Brussel, BE Antwerpen=Antwerp, BE Gent=Ghent, CH Genève=Geneva=Genf, CZ Prague=Praha
    DE Munich=München, DE Köln=Cologne, DE Nürnberg=Nuremberg, DK Copenhagen=København, ES Sevilla=Seville, GR Athens=Athina=Αθήνα
    IN Bengaluru=Bangalore, IT Rome=Roma, IT Milan=Milano, IT Naples=Napoli, IT Turin=Torino, IT Florence=Firenze, IT Venice=Venezia
    IT Genoa=Genova, MX Mexico City=Ciudad de México=CDMX, NL The Hague=Den Haag, PL Warsaw=Warszawa, PT Lisbon=Lisboa
    RO Bucharest=București, RS Belgrade=Beograd, RU Moscow=Moskva=Москва, SE Göteborg=Gothenburg, UA Kyiv=Kiev=Київ
    US New York City=New York=NYC, US The Bronx=Bronx`).map(([town = '', ...names]) => [town, names])
);

/** What may follow a town's name. An area is a country, or a country and the gazetteer's code for a part of it. */
export const AREA_NAMES = entries(`US=USA=United States of America, GB=UK=Great Britain, GB.ENG=England, GB.SCT=Scotland, GB.WLS=Wales
  GB.NIR=Northern Ireland, NL=The Netherlands, CZ=Czech Republic, TR=Turkey, AE=UAE
  US.AL=Alabama, US.AK=Alaska, US.AZ=Arizona, US.AR=Arkansas, US.CA=California, US.CO=Colorado, US.CT=Connecticut, US.DE=Delaware
  US.DC=District of Columbia, US.FL=Florida, US.GA=Georgia, US.HI=Hawaii, US.ID=Idaho, US.IL=Illinois, US.IN=Indiana, US.IA=Iowa
  US.KS=Kansas, US.KY=Kentucky, US.LA=Louisiana, US.ME=Maine, US.MD=Maryland, US.MA=Massachusetts, US.MI=Michigan, US.MN=Minnesota
  US.MS=Mississippi, US.MO=Missouri, US.MT=Montana, US.NE=Nebraska, US.NV=Nevada, US.NH=New Hampshire, US.NJ=New Jersey
  US.NM=New Mexico, US.NY=New York, US.NC=North Carolina, US.ND=North Dakota, US.OH=Ohio, US.OK=Oklahoma, US.OR=Oregon
  US.PA=Pennsylvania, US.RI=Rhode Island, US.SC=South Carolina, US.SD=South Dakota, US.TN=Tennessee, US.TX=Texas, US.UT=Utah
  US.VT=Vermont, US.VA=Virginia, US.WA=Washington, US.WV=West Virginia, US.WI=Wisconsin, US.WY=Wyoming
  CA.01=Alberta=AB, CA.02=British Columbia=BC, CA.03=Manitoba=MB, CA.04=New Brunswick=NB, CA.05=Newfoundland=NL, CA.07=Nova Scotia=NS
  CA.08=Ontario=ON, CA.09=Prince Edward Island=PE, CA.10=Quebec=QC, CA.11=Saskatchewan=SK
  AU.01=ACT, AU.02=New South Wales=NSW, AU.03=Northern Territory=NT, AU.04=Queensland=QLD, AU.05=South Australia=SA, AU.06=Tasmania=TAS
  AU.07=Victoria=VIC, AU.08=Western Australia=WA`);
