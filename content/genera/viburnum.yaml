scientific_name: Viburnum
family: Adoxaceae
common_names:
  de: Schneeball
  en: Viburnums
intro:
  de: >-
    Über 150 Sträucher, vor allem in Ostasien und Amerika, viele davon Ziergehölze. Die beiden
    heimischen Arten sehen sehr verschieden aus und teilen sich die Standorte: Eine wächst trocken
    und warm, die andere feucht.
  en: >-
    More than 150 shrubs, chiefly of East Asia and the Americas, many grown as ornamentals. The
    two native species look very different and divide the ground between them: one grows in dry,
    warm places, the other in damp ones.
features:
  - organ: leaf
    de: Blätter gegenständig, ungeteilt oder gelappt
    en: Leaves opposite, undivided or lobed
  - organ: flower
    de: Blüten weiß, fünfzählig, in Schirmrispen
    en: Flowers white, five-parted, in corymbs
  - organ: fruit
    de: Steinfrucht mit einem flachen Kern
    en: Drupe with one flat stone
