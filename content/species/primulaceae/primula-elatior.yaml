id: 575
scientific_name: Primula elatior
author: (L.) L.
synonyms: []
common_names:
  de: Hohe Primel
  de_ch: Wald-Schlüsselblume
  en: Oxlip
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference lists contact allergy only, not poisoning.
key_features:
  - organ: flower
    de: Blüten hellgelb, Saum flach, Schlund ohne abgesetzte Flecken
    en: Flowers pale yellow, limb flat, throat without distinct spots
  - organ: flower
    de: Kelch schlank, anliegend, mit grünen Kanten
    en: Calyx slender, close-fitting, with green ridges
morphology:
  de: >-
    Die runzeligen, länglich eiförmigen Rosettenblätter sind unregelmäßig fein gezähnt und laufen
    in einen geflügelten Stiel aus. Auf dem weich behaarten Schaft nickt eine einseitswendige
    Dolde schwefelgelber, kaum duftender Blüten von 15–20 mm Breite. Ihr Schlund ist etwas dunkler
    getönt. Die walzige Kapsel überragt den Kelch.
  en: >-
    The wrinkled, oblong-ovate rosette leaves are finely and irregularly toothed and run down
    into a winged stalk. A one-sided umbel of sulphur-yellow, barely scented flowers, 15–20 mm
    wide, nods on the downy stem. The throat is a shade darker. The cylindrical capsule is longer
    than the calyx.
facts:
  de: >-
    Sie zeigt frische bis feuchte Lehmböden in Laubwäldern und Bergwiesen an. Die Dolde erinnert
    an einen Schlüsselbund. Manche Pflanzen haben lange, andere kurze Griffel, was die Fremdbestäubung
    sichert.
  en: >-
    It indicates moist to damp loam in broadleaved woods and mountain meadows. The umbel recalls
    a bunch of keys. Some plants have long styles and others short ones, an arrangement that ensures
    cross-pollination.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [salver]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [nodding, sideways]
  petal_fusion: [fused]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed, crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade]
