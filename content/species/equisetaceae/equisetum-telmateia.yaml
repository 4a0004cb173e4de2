id: 267
scientific_name: Equisetum telmateia
author: Ehrh.
synonyms: [Equisetum maximum]
common_names:
  de: Riesen-Schachtelhalm
  de_ch: Riesen-Schachtelhalm
  en: Great Horsetail
levels: [L1, L2, L3]
height_cm: [50, 150]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Steht im Verdacht, Weidetiere zu vergiften.
  en: Suspected of poisoning grazing animals.
key_features:
  - organ: stem
    de: Stängel elfenbeinweiß, fingerdick, mit dichten grünen Astquirlen
    en: Stem ivory-white, finger-thick, with dense green whorls
  - organ: leaf
    de: Scheiden mit zwanzig bis vierzig borstigen Zähnen
    en: Sheaths with twenty to forty bristle-like teeth
morphology:
  de: >-
    Die unfruchtbaren Sommertriebe haben einen elfenbeinweißen, glatten, ein bis zwei Zentimeter
    dicken Stängel mit dichten Quirlen langer, unverzweigter grüner Äste. Ihre Scheiden laufen
    in zwanzig bis vierzig feine, dunkle Zähne aus. Im Frühling gehen ihnen gedrungene, bleiche
    Triebe mit weiten braunen Scheiden und einer großen Sporenähre voraus.
  en: >-
    The sterile summer shoots have an ivory-white, smooth stem one to two centimetres thick, with
    dense whorls of long, simple green branches. Their sheaths end in twenty to forty fine, dark
    teeth. They are preceded in spring by stocky, pale shoots with loose brown sheaths and a large
    cone.
facts:
  de: >-
    Telma ist griechisch der Sumpf. Der größte heimische Schachtelhalm zeigt kalkreiches Hangwasser
    an und warnt damit vor rutschgefährdeten Böschungen. An Tuffquellen bildet er brusthohe Bestände.
  en: >-
    Telma is Greek for a swamp. The largest native horsetail indicates lime-rich seepage and so
    warns of slopes prone to slipping. Around tufa springs it forms chest-high stands.
traits:
  plant_group: [horsetail]
  growth_form: [upright]
  leaf_arrangement: [whorled]
  leaf_persistence: [deciduous]
  horsetail_branches: [simple]
  horsetail_cone: [pale_shoot]
  habitat: [forest, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [calcareous]
  light: [half_shade]
