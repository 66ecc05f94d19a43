async function documentsUnder(parent) {
  const collections = await parent.listCollections();
  // `listDocuments` also names deleted documents whose subcollections were left behind.
  const refs = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  const own = refs.length > 0 ? await refs[0].firestore.getAll(...refs) : [];
  return [...own, ...(await Promise.all(refs.map(documentsUnder))).flat()];
}

/** Every document, sign-in and stored file in which one of the texts occurs, in any case. */
export async function tracesOf(world, texts) {
  const places = [
    ...(await documentsUnder(world.db)).map((doc) => [doc.ref.path, doc.data()]),
    ...(await world.auth.listUsers()).users.map((user) => [`sign-ins/${user.uid}`, user]),
    ...(await world.standIns.media.keys()).map((key) => [`files/${key}`]),
  ];
  return places.flatMap((place) => {
    const content = JSON.stringify(place).toLowerCase();
    return texts
      .filter((text) => content.includes(text.toLowerCase()))
      .map((text) => `${place[0]}: ${text}`);
  });
}
