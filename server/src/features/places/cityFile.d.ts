// Lets types be checked before the list has been cut.
declare module '*/cities.json' {
  const rows: unknown[];
  export default rows;
}
