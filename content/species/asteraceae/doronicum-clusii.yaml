id: 241
scientific_name: Doronicum clusii
author: (All.) Tausch
synonyms: []
common_names:
  de: Clusius-Gämswurz
  de_ch: Clusius' Gämswurz
  en: Tufted Leopard's-bane
levels: [L3]
height_cm: [10, 35]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: leaf
    de: Grundblätter länglich, in den Stiel verschmälert
    en: Basal leaves oblong, tapering into the stalk
  - organ: flower
    de: Ein großer gelber Kopf auf wechselständig beblättertem Stängel
    en: One large yellow head on an alternate-leaved stem
  - organ: habitat
    de: Silikatschutt der alpinen Stufe
    en: Siliceous scree in the alpine belt
morphology:
  de: >-
    Die länglich lanzettlichen Grundblätter verschmälern sich in den Stiel und sind ganzrandig
    oder entfernt gezähnt. Ihr Rand trägt Wimpern und krause Wollhaare, aber kaum Drüsen. Die
    wechselständigen Stängelblätter sitzen halb umfassend. Der hohle Stängel endet in einem einzigen
    goldgelben Kopf von 4–6 cm Breite mit zweireihiger, zottiger Hülle.
  en: >-
    The oblong-lanceolate basal leaves taper into their stalk and are entire or distantly toothed.
    Their margin bears cilia and curly woolly hairs but hardly any glands. The alternate stem
    leaves half clasp the hollow stem, which ends in a single golden head 4–6 cm wide with a shaggy,
    two-rowed involucre.
facts:
  de: >-
    Sie vertritt die kalkliebende Schwesterart Doronicum grandiflorum auf kalkarmem, lange schneebedecktem
    Blockschutt und auf Moränen der Zentralalpen. Benannt ist sie nach Carolus Clusius, der im
    16. Jahrhundert als einer der Ersten Alpenpflanzen beschrieb.
  en: >-
    It replaces Large-flowered Leopard's-bane on lime-poor boulder scree and moraines with late
    snow in the central Alps. It honours Carolus Clusius, who in the sixteenth century was among
    the first to describe alpine plants.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairy, glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, willow_like]
  leaf_margin: [toothed, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [scree]
  altitude: [alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [sun]
