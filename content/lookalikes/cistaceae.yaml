- species: [Helianthemum alpestre, Helianthemum nummularium]
  differences:
    - character:
        de: Nebenblätter
        en: Stipules
      first:
        de: fehlend
        en: absent
      second:
        de: vorhanden
        en: present
    - character:
        de: Blütenbreite
        en: Flower width
      first:
        de: 1–2 cm
        en: 1–2 cm
      second:
        de: 2–3 cm
        en: 2–3 cm
