/** The id of every story record starts with the id of its city: `<city>.<key>`. */

export function getCityId(recordId: string): string {
  return recordId.split('.', 1)[0];
}
