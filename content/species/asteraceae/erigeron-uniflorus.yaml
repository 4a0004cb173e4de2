id: 273
scientific_name: Erigeron uniflorus
author: L.
synonyms: []
common_names:
  de: Einköpfiges Berufkraut
  de_ch: Einköpfiges Berufkraut
  en: One-flowered Fleabane
levels: [L3]
height_cm: [2, 12]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Stets ein Kopf mit dicht wolliger Hülle
    en: Always one head with a densely woolly involucre
  - organ: flower
    de: Zungen weiß bis blasslila, Fadenblüten fehlen
    en: Rays white to pale lilac, no thread-like florets
  - organ: leaf
    de: Grundblätter spatelig, nur am Rand bewimpert
    en: Basal leaves spoon-shaped, hairy only at the edge
morphology:
  de: >-
    Die zwergige Pflanze hat spatelige, vorn abgerundete Rosettenblätter, die auf der Fläche fast
    kahl und nur am Rand bewimpert sind. Der kurze, wenig beblätterte Stängel trägt einen einzigen,
    1–2 cm breiten Kopf. Seine oft purpurne Hülle ist weißwollig; die weißen bis lila Zungen grenzen
    direkt an die gelben Röhrenblüten.
  en: >-
    This dwarf plant has spoon-shaped, round-tipped rosette leaves that are almost hairless on
    the surface and fringed only at the margin. The short, few-leaved stem bears a single head
    1–2 cm wide. Its often purple involucre is white-woolly, and the white to lilac rays directly
    adjoin the yellow disc florets.
facts:
  de: >-
    Die arktisch-alpine Art harrt mit dem Nacktried auf windgefegten Graten aus, die im Winter
    schneefrei bleiben, und steigt weit über 3000 Meter. Uniflorus meint den einen Kopf, der freilich
    viele Blüten enthält.
  en: >-
    This arctic-alpine endures with Elyna on windswept ridges that stay free of snow in winter,
    and climbs well above 3000 metres. Uniflorus refers to the single head, which of course holds
    many flowers.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [woolly]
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
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate]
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
  habitat: [alpine_grassland]
  altitude: [alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
