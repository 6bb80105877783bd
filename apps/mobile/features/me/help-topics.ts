export const HELP_TOPICS = [
  {
    question: 'How do I connect my camera?',
    answer:
      'Open an event and tap Tether. Pick the brand, then USB or Wi-Fi, and follow the steps shown for that camera.',
  },
  {
    question: 'What happens when the network drops?',
    answer:
      'Each shot is saved on this device first. It waits as queued, and uploads by itself once your server can be reached again.',
  },
  {
    question: 'Does culling delete photos?',
    answer:
      'No. A rejected photo is only hidden from guests. Open it and keep it, and no later run changes your choice.',
  },
  {
    question: 'How do guests find their photos?',
    answer:
      'Publish the gallery under Share and show its QR code. A guest taps Find Me and takes a selfie, which is used once and never stored.',
  },
  {
    question: 'How do I delete my data?',
    answer: 'Delete one event from its menu under Events, or everything with Delete account under Me.',
  },
];
