id: 78
scientific_name: Aster alpinus
author: L.
synonyms: []
common_names:
  de: Alpen-Aster
  de_ch: Alpen-Aster
  en: Alpine Aster
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ein großer Kopf, violette Zungen, goldgelbe Scheibe
    en: One large head, violet rays, golden disc
  - organ: leaf
    de: Blätter ganzrandig, spatelig, kurz behaart
    en: Leaves entire, spoon-shaped, shortly hairy
morphology:
  de: >-
    Der flaumige Stängel trägt wenige lanzettliche Blätter und fast immer nur einen Kopf von 3–4,5
    cm Breite. Etwa 25 bis 40 blauviolette, um 2 mm breite Zungen umgeben in einer Reihe die goldgelbe
    Scheibe. Die spateligen, dreinervigen Grundblätter sind ganzrandig, stumpf und beidseits kurz
    behaart.
  en: >-
    The downy stem carries a few lanceolate leaves and nearly always a single head 3–4.5 cm wide.
    Some 25 to 40 blue-violet rays, about 2 mm broad, surround the golden disc in one row. The
    spoon-shaped, three-veined basal leaves are entire, blunt and shortly hairy on both sides.
facts:
  de: >-
    Auf sonnigen Kalkrasen und Felsbändern wächst sie oft neben dem Edelweiß; beide stammen aus
    asiatischen Bergsteppen. Einzelne Vorkommen in Mittelgebirgen sind Eiszeitrelikte. Aster ist
    das griechische Wort für Stern.
  en: >-
    On sunny limestone turf and ledges it often grows beside Edelweiss; both came from Asian mountain
    steppes. A few populations in lower hills are relics of the ice age. Aster is the Greek word
    for star.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
