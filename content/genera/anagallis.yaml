scientific_name: Anagallis
family: Primulaceae
common_names:
  de: Gauchheil
  en: Pimpernels
intro:
  de: >-
    Die kleinen, meist niederliegenden Kräuter wachsen auf offenen Acker- und Schlammböden und
    blühen rot, blau oder rosa. Stammesgeschichtlich gehören sie mitten in die Gattung Lysimachia,
    zu der neuere Floren sie stellen.
  en: >-
    These small, mostly prostrate herbs grow on bare arable soil and mud and flower red, blue
    or pink. In evolutionary terms they sit within Lysimachia, where recent floras place them.
features:
  - organ: fruit
    de: Kugelige Kapsel, die sich mit einem Deckel öffnet
    en: Globular capsule opening by a lid
  - organ: flower
    de: Blüten einzeln in den Blattachseln, Staubfäden behaart
    en: Flowers solitary in the leaf axils, filaments hairy
