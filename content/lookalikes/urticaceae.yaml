- species: [Urtica dioica, Lamium album]
  differences:
    - character:
        de: Brennhaare
        en: Stinging hairs
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
    - character:
        de: Blüten
        en: Flowers
      first:
        de: winzig, grün, in Rispen
        en: tiny, green, in panicles
      second:
        de: große weiße Lippenblüten
        en: large, white, two-lipped
- species: [Urtica dioica, Urtica urens]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: herzförmig, Endzahn lang
        en: heart-shaped, end tooth long
      second:
        de: eiförmig, Endzahn kurz
        en: ovate, end tooth short
    - character:
        de: Rispen
        en: Panicles
      first:
        de: länger als der Blattstiel
        en: longer than the leaf stalk
      second:
        de: meist kürzer als der Blattstiel
        en: usually shorter than the leaf stalk
