scientific_name: Cerastium
family: Caryophyllaceae
common_names:
  de: Hornkraut
  en: Mouse-ears
intro:
  de: >-
    Meist behaarte, weiß blühende Kräuter von Wiesen, Trockenrasen und alpinem Schutt. Ihren Namen
    verdanken sie der hornartig gekrümmten Kapsel. Wichtige Artmerkmale sind Drüsenhaare und der
    Hautrand der Tragblätter.
  en: >-
    Mostly hairy, white-flowered herbs of meadows, dry turf and alpine scree. The generic name
    refers to the horn-like, curved capsule. Glandular hairs and the papery margin of the bracts
    are important for telling species apart.
features:
  - organ: flower
    de: Kronblätter höchstens bis zur Mitte gespalten, meist fünf Griffel
    en: Petals cleft to halfway at most, usually five styles
  - organ: fruit
    de: Walzliche, gebogene Kapsel mit zehn Zähnen
    en: Cylindrical, curved capsule with ten teeth
  - organ: leaf
    de: Blätter sitzend und behaart
    en: Leaves sessile and hairy
