function table(country: string, entries: string): [string, string][] {
  return entries.split(/,\s*/).map((entry) => {
    const [code, ...name] = entry.split(' ');
    return [`${country}.${code}`, name.join(' ')];
  });
}

/** The city file gives only GeoNames' codes for states and provinces. */
export const REGION_NAMES = new Map([
  ...table(
    'US',
    `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
    DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois,
    IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland,
    MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana,
    NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York,
    NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania,
    RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah,
    VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  ),
  ...table(
    'DE',
    `01 Baden-Württemberg, 02 Bayern, 03 Bremen, 04 Hamburg, 05 Hessen, 06 Niedersachsen,
    07 Nordrhein-Westfalen, 08 Rheinland-Pfalz, 09 Saarland, 10 Schleswig-Holstein, 11 Brandenburg,
    12 Mecklenburg-Vorpommern, 13 Sachsen, 14 Sachsen-Anhalt, 15 Thüringen, 16 Berlin`,
  ),
  ...table(
    'CA',
    `01 Alberta, 02 British Columbia, 03 Manitoba, 04 New Brunswick, 05 Newfoundland and Labrador,
    07 Nova Scotia, 08 Ontario, 09 Prince Edward Island, 10 Quebec, 11 Saskatchewan, 12 Yukon,
    13 Northwest Territories`,
  ),
  ...table(
    'AU',
    `01 Australian Capital Territory, 02 New South Wales, 03 Northern Territory, 04 Queensland,
    05 South Australia, 06 Tasmania, 07 Victoria, 08 Western Australia`,
  ),
  ...table('GB', 'ENG England, NIR Northern Ireland, SCT Scotland, WLS Wales'),
]);
