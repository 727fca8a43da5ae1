export const onboarding = {
  progress: "Step {{position, number}} of {{total, number}}",
  basics: {
    title: "First, who are you?",
    lead: "Use the name that your friends know you by.",
    number: "Your number",
    verified: "Your number is verified",
    numberUse: "It lets people who know you find you. It's never shown on your profile.",
  },
  photos: {
    title: "Put a face to the name",
    lead: "Add {{min, number}} to {{max, number}} photos. The first is the one on your card.",
  },
  details: {
    title: "Say as much as you like",
    lead: "All of this is optional, and you choose who sees each part.",
  },
  city: {
    title: "Where do you live?",
    located:
      "This is optional. Your location is read once, on this phone, and only the city is saved.",
    typed: "This is optional. Your city appears on your card, and is used for nothing else.",
  },
  terms: {
    title: "Before you join",
    note: "Nobody sees your profile until you finish.",
    terms: "Terms of use",
    privacy: "Privacy notice",
    accept: "I accept the terms of use",
    missing: "Accept the terms to finish.",
  },
  finish: "Finish",
} as const;
