import { askPermission, phone, readPermission } from "../phone";

function need(name: keyof typeof phone.allowed) {
  if (!phone.allowed[name]) throw new Error(`Missing ${name} permission`);
}

export const location = {
  Accuracy: { Lowest: 1, Low: 2 },
  requestForegroundPermissionsAsync: () => askPermission("location"),
  async getCurrentPositionAsync() {
    need("location");
    return { coords: { latitude: 45.5, longitude: -122.7 } };
  },
  reverseGeocodeAsync: async () =>
    phone.findsCity ? [{ city: phone.city }] : new Promise(() => {}),
};

export const contacts = {
  ContactField: { FULL_NAME: "fullName", PHONES: "phones", EMAILS: "emails" },
  getPermissionsAsync: () => readPermission("contacts"),
  requestPermissionsAsync: async () => ({
    ...(await askPermission("contacts")),
    accessPrivileges: phone.willAddContacts ? "limited" : "all",
  }),
  Contact: {
    async presentAccessPicker() {
      const added = phone.willAddContacts?.splice(0) ?? [];
      phone.contacts.push(...added);
      return added;
    },
    async getAllDetails(_fields: string[], { offset = 0, limit = Infinity } = {}) {
      need("contacts");
      return phone.contacts
        .map(({ name, numbers }, id) => ({
          id: String(id),
          fullName: name,
          phones: numbers.map((number) => ({ number })),
          emails: [],
        }))
        .slice(offset, offset + limit);
    },
  },
};
